import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconTile, Stack, Text, Touch} from '../../../Components';
import {useWording} from '../../../hooks/useWording';
import {useDestinations} from '../../../Navigations/useDestinations';
import {useNavigate} from '../../../Navigations/useNavigate';

const Shortcuts = (): ReactNode => {
  const wording = useWording();
  const navigate = useNavigate();
  const shortcuts = useDestinations().filter(destination => destination.shortcut);
  return (
    <Stack row align="flex-start" gap={2}>
      {shortcuts.map(({screen, label, icon, tone}) => (
        <Touch key={screen} onPress={() => navigate.to(screen)} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} size={46} square />
          <Text
            variant="micro"
            center
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}>
            {wording(label)}
          </Text>
        </Touch>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({shortcut: {flex: 1, alignItems: 'center', gap: 6}});

export default Shortcuts;
