import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { useApi } from '../../hooks/useApi';
import { useDevice } from '../../hooks/useDevice';
import { useWorkspace } from '../../hooks/useWorkspaces';
import { createStyles, radius, spacing } from '../../theme';
import { Notice } from '../Form/Notice';
import { Button, InlineError, SheetContent, Text } from '../ui';
import { useInviteExpiry } from './useInviteExpiry';

// Below this width, a full-size code would wrap.
const LARGE_CODE_MIN_WIDTH = 375;

/**
 * The code of an invite that was just created or resent. The server cannot show it again.
 * @param {{invite: {workspaceId: string, email: string, code: string, isEmailQueued: boolean}}} props
 */
export function InviteCodeSheet({ invite }) {
  const { t } = useTranslation('members', { keyPrefix: 'code' });
  const styles = useStyles();
  const { shareText, copyText } = useDevice();
  const { baseUrl } = useApi();
  const workspace = useWorkspace(invite.workspaceId);
  const expiry = useInviteExpiry(invite);
  const codeVariant = useWindowDimensions().width < LARGE_CODE_MIN_WIDTH ? 'section' : 'title';
  const [isCopied, setIsCopied] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const { email, code, isEmailQueued } = invite;

  const showFailure = () => setErrorMessage(t('failed'));
  const shareCode = () => shareText(t('shareText', { workspace: workspace?.name, baseUrl, code }));

  async function copyCode() {
    await copyText(code);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('copied'));
  }

  return (
    <SheetContent title={t(isEmailQueued ? 'sentTitle' : 'unsentTitle')} subtitle={email}>
      {isEmailQueued ? (
        <Notice icon="mail" tone="green" message={t('sentMessage')} />
      ) : (
        <Notice icon="alert-circle" tone="amber" message={t('unsentMessage')} />
      )}
      <View style={styles.codeBox}>
        <Text selectable variant={codeVariant} weight="extrabold" style={styles.code}>
          {code}
        </Text>
        <Text variant="metadata" color="secondaryText" style={styles.note}>
          {t('note', { expiry })}
        </Text>
      </View>
      <InlineError message={errorMessage} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={isCopied ? 'check' : 'copy'}
          label={t(isCopied ? 'copied' : 'copy')}
          onPress={() => copyCode().catch(showFailure)}
          style={styles.button}
        />
        <Button
          icon="share"
          label={t('share')}
          onPress={() => shareCode().catch(showFailure)}
          style={styles.button}
        />
      </View>
    </SheetContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  codeBox: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  code: { letterSpacing: 0.5, textAlign: 'center' },
  note: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
