import {Center, Image, Skeleton, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useErrorText} from '../../src/hooks/useWording';
import {useStoredFile} from '../hooks/useStoredFile';

/** A photo or a signature from the media store. */
const StoredImage = ({
  id,
  label,
  height,
}: {
  id: string;
  label: string;
  height: number;
}): ReactNode => {
  const errorText = useErrorText();
  const {data: uri, error} = useStoredFile(id);
  if (uri)
    return <Image src={uri} alt={label} mah={height} fit="contain" radius="md" bg="var(--paper)" />;
  if (!error) return <Skeleton height={height} />;
  return (
    <Center h={height} bg="var(--inset)" bdrs="md" p="sm">
      <Text size="sm" c="dimmed" ta="center">
        {errorText(error)}
      </Text>
    </Center>
  );
};

export default StoredImage;
