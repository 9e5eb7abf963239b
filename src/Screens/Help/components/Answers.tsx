import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {matchesSearch} from '../../../../domain/core/text';
import {Group, Icon, Row, Text, Touch} from '../../../Components';

const TOPICS = [
  {name: 'accident', icon: 'warning-outline', tone: 'danger'},
  {name: 'callOut', icon: 'medkit-outline', tone: 'danger'},
  {name: 'van', icon: 'construct-outline', tone: 'caution'},
  {name: 'noSignal', icon: 'cloud-offline-outline', tone: 'neutral'},
  {name: 'noRoute', icon: 'navigate-outline', tone: 'accent'},
  {name: 'scan', icon: 'scan-outline', tone: 'accent'},
  {name: 'forgotOut', icon: 'time-outline', tone: 'caution'},
  {name: 'timeOff', icon: 'airplane-outline', tone: 'success'},
  {name: 'scores', icon: 'trophy-outline', tone: 'success'},
  {name: 'notifications', icon: 'notifications-outline', tone: 'neutral'},
] as const;

const Answers = ({search}: {search: string}): ReactNode => {
  const {t} = useTranslation('help');
  const [opened, setOpened] = useState<string>();
  const found = TOPICS.map(topic => ({
    ...topic,
    question: t(`topics.${topic.name}.question`),
    answer: t(`topics.${topic.name}.answer`),
  })).filter(({question, answer}) =>
    search.split(' ').every(word => matchesSearch(`${question} ${answer}`, word)),
  );

  if (found.length === 0) return <Text color="secondary">{t('noAnswer')}</Text>;
  return (
    <Group>
      {found.map(({name, icon, tone, question, answer}) => {
        const open = name === opened;
        return (
          <View key={name}>
            <Touch aria-expanded={open} onPress={() => setOpened(open ? undefined : name)}>
              <Row
                icon={icon}
                tone={tone}
                title={question}
                trailing={
                  <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="secondary" />
                }
              />
            </Touch>
            {open && <Text style={styles.answer}>{answer}</Text>}
          </View>
        );
      })}
    </Group>
  );
};

const styles = StyleSheet.create({answer: {paddingLeft: 60, paddingRight: 16, paddingBottom: 14}});

export default Answers;
