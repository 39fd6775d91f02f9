import { INVITE_CODE_LENGTH } from '@village-planner/domain/wire';
import { useEffect, useState } from 'react';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, playHaptic, TextField } from '../../ui/index.ts';
import { useSyncEngine } from '../account/sharing-context.ts';
import { useServerAction } from '../account/use-server-action.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { extractInviteCode, formatInviteCode } from './invite-text.ts';

interface JoinFormProps {
  initialCode?: string;
  /** True where joining is the screen's main action. */
  isPrimary?: boolean;
}

function formatIfCode(text: string): string {
  const code = extractInviteCode(text);
  return code === null ? text : formatInviteCode(code);
}

export function JoinForm({ initialCode = '', isPrimary = false }: JoinFormProps) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { worlds } = useSyncEngine();
  const { runAction, isPending, errorMessage, clearError } = useServerAction();
  const [input, setInput] = useState(() => formatIfCode(initialCode));
  const [isMalformed, setIsMalformed] = useState(false);
  const [joinedWorldId, setJoinedWorldId] = useState<string>();
  const downloadedWorldId = useWorld(joinedWorldId)?.id;

  useEffect(() => {
    if (downloadedWorldId === undefined) return;
    playHaptic('success');
    navigation.replace('WorldHome', { worldId: downloadedWorldId });
  }, [downloadedWorldId, navigation]);

  function submitCode() {
    const code = extractInviteCode(input);
    setIsMalformed(code === null);
    if (code !== null) runAction(async () => setJoinedWorldId(await worlds.joinWorld(code)));
  }

  const codeLength = { length: INVITE_CODE_LENGTH };
  return (
    <>
      <TextField
        label={isPrimary ? t('invite.title') : t('join.title')}
        isLabelHidden={!isPrimary}
        size={isPrimary ? 'large' : 'regular'}
        value={input}
        placeholder="XXXX-XXXX"
        hint={joinedWorldId ? t('join.downloading') : t('join.hint', codeLength)}
        error={isMalformed ? t('join.malformed', codeLength) : errorMessage}
        autoFocus={isPrimary && initialCode === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
        onChangeText={(text) => {
          // A pasted link shrinks to its code. Typed text is left alone, so the caret stays put.
          setInput(text.includes('/') ? formatIfCode(text) : text);
          setIsMalformed(false);
          setJoinedWorldId(undefined);
          clearError();
        }}
      />
      <Button
        variant={isPrimary ? 'primary' : 'tinted'}
        label={t('join.submit')}
        isLoading={isPending || joinedWorldId !== undefined}
        onPress={submitCode}
      />
    </>
  );
}
