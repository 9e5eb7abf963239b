import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {z} from 'zod';
import {MAX_MESSAGE_LENGTH} from '../../../../domain/chat/messages';
import {fileRefSchema, type FileRef} from '../../../../domain/files/records';
import {IconButton, Photo, PhotoCamera, Stack, Text} from '../../../Components';
import {fonts} from '../../../constant/fonts';
import {TARGET} from '../../../constant/measures';
import {usePhoneServices} from '../../../context/ServicesContext';
import {useDraft} from '../../../hooks/outbox/useDraft';
import {useAction, useShowError} from '../../../hooks/useAction';
import {useColors} from '../../../hooks/useColors';
import {sendMessage} from '../../../services/chat/actions';
import {useParticipant} from '../hooks/useParticipant';
import QuickReplies from './QuickReplies';

const draftSchema = z.object({text: z.string(), image: fileRefSchema.nullable()});
const BLANK: z.infer<typeof draftSchema> = {text: '', image: null};

const Composer = ({
  channelId,
  quickReplies,
}: {
  channelId: string;
  quickReplies: boolean;
}): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const {localFiles} = usePhoneServices();
  const colors = useColors();
  const sender = useParticipant();
  const showError = useShowError();
  const draft = useDraft(`chat/${channelId}`, draftSchema);
  const [shooting, setShooting] = useState(false);
  const {text, image} = draft.value ?? BLANK;
  const over = text.trim().length - MAX_MESSAGE_LENGTH;
  const blank = text.trim() === '' && !image;

  // The field empties first, so that the next message can be typed while this one is being saved.
  function send(): void {
    draft.save(BLANK);
    sendMessage(sender, channelId, {text, image}).catch(error => {
      draft.save(since => ({text: text + (since?.text ?? ''), image}));
      showError(error);
    });
  }
  const reply = useAction((words: string) => sendMessage(sender, channelId, {text: words}));
  const detach = useAction((photo: FileRef) => {
    draft.save({text, image: null});
    return localFiles.discard(photo);
  });

  return (
    <View style={[styles.bar, {backgroundColor: colors.card, borderTopColor: colors.divider}]}>
      {quickReplies && blank && <QuickReplies onPick={reply.run} />}
      {image && (
        <Stack row style={styles.above}>
          <Photo id={image.id} label={t('composer.attached')} style={styles.thumbnail} />
          <IconButton
            icon="close"
            fill="neutralTint"
            label={t('composer.detach')}
            onPress={() => detach.run(image)}
          />
        </Stack>
      )}
      {over > 0 && (
        <Text variant="caption" color="danger" role="alert" style={styles.above}>
          {t('errors.tooLong', {over})}
        </Text>
      )}
      <Stack row align="flex-end" gap={6} style={styles.controls}>
        <IconButton
          icon="camera-outline"
          color="secondary"
          label={t('composer.attach')}
          disabled={image !== null}
          onPress={() => setShooting(true)}
        />
        <TextInput
          multiline
          aria-label={t('composer.message')}
          placeholder={t('composer.message')}
          placeholderTextColor={colors.secondary}
          readOnly={draft.value === undefined}
          value={text}
          onChangeText={typed => draft.save({text: typed, image})}
          style={[
            styles.input,
            {color: colors.text, backgroundColor: colors.inset, borderColor: colors.divider},
          ]}
        />
        <IconButton
          icon="send"
          color="onFill"
          fill="brand"
          label={t('common:send')}
          disabled={blank || over > 0}
          onPress={send}
        />
      </Stack>
      {shooting && (
        <PhotoCamera
          title={t('composer.attach')}
          onClose={() => setShooting(false)}
          onPhoto={photo => {
            draft.save({text, image: photo});
            setShooting(false);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  above: {paddingHorizontal: 12, paddingTop: 10},
  thumbnail: {width: 96, height: 72},
  controls: {padding: 8, paddingRight: 12},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    maxHeight: 120,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: TARGET / 2,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
});

export default Composer;
