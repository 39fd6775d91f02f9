import { INVITE_CODE_LENGTH, parseInviteCode } from '@village-planner/domain/wire';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Button, TextField } from '../../ui/index.ts';
import { useSyncEngine } from '../account/sharing-context.ts';
import { useServerAction } from '../account/use-server-action.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { extractInvitationDetails, extractInviteCode, formatInviteCode } from './invite-text.ts';
import { JoinProgress } from './JoinProgress.tsx';

interface JoinFormProps {
  initialCode?: string;
  /** The name that the link gave the world of `initialCode`. */
  initialWorldName?: string;
  /** True where joining is the screen's main action. */
  isPrimary?: boolean;
}

function formatIfCode(text: string): string {
  const code = extractInviteCode(text);
  return code === null ? text : formatInviteCode(code);
}

export function JoinForm({ initialCode = '', initialWorldName, isPrimary = false }: JoinFormProps) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { worlds } = useSyncEngine();
  const { runAction, isPending, errorMessage, clearError } = useServerAction();
  const [input, setInput] = useState(() => formatIfCode(initialCode));
  const [isMalformed, setIsMalformed] = useState(false);
  const [joinedWorldId, setJoinedWorldId] = useState<string>();
  const [invitation, setInvitation] = useState({
    code: extractInviteCode(initialCode),
    worldName: initialWorldName,
  });
  const code = extractInviteCode(input);

  function changeInput(text: string) {
    const details = extractInvitationDetails(text);
    if (details) setInvitation({ code: extractInviteCode(text), worldName: details.worldName });
    // A pasted invitation shrinks to its code. A typed code is left alone, so the caret stays put.
    setInput(parseInviteCode(text) === null ? formatIfCode(text) : text);
    setIsMalformed(false);
    setJoinedWorldId(undefined);
    clearError();
  }

  function submitCode() {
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
        hint={t('join.hint', codeLength)}
        error={isMalformed ? t('join.malformed', codeLength) : errorMessage}
        autoFocus={isPrimary && initialCode === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
        onChangeText={changeInput}
      />
      {joinedWorldId === undefined ? (
        <Button
          variant={isPrimary ? 'primary' : 'tinted'}
          label={t('join.submit')}
          isLoading={isPending}
          onPress={submitCode}
        />
      ) : (
        <>
          <JoinProgress
            worldId={joinedWorldId}
            expectedName={invitation.code === code ? invitation.worldName : undefined}
          />
          <Button
            variant="outline"
            label={t('join.stopWaiting')}
            onPress={() => navigation.popToTop()}
          />
        </>
      )}
    </>
  );
}
