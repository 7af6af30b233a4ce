import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { ActivityIndicator, View, useColorScheme } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useSocialSignIn } from '@/lib/hooks/login/useSocialSignIn';
import { google } from '@/lib/social-sign-in/google';
import { usePalette } from '@/lib/theme';

const BUTTON_SIZE = { width: '100%', height: 48 } as const;
const CORNER_RADIUS = 6;

/** The providers' own buttons, as their brand rules ask. */
export function SocialButtons(): ReactElement | null {
  const { offered, isPending, problem, start } = useSocialSignIn();
  const palette = usePalette();
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  const appleStyle = useColorScheme() === 'dark' ? WHITE : BLACK;
  if (offered.length === 0) return null;

  return (
    <View className="gap-3">
      <Text variant="muted" className="text-center">
        or
      </Text>
      {offered.includes('apple') && (
        <AppleAuthenticationButton
          accessible
          role="button"
          aria-label="Continue with Apple"
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={appleStyle}
          cornerRadius={CORNER_RADIUS}
          style={BUTTON_SIZE}
          onPress={() => start('apple')}
        />
      )}
      {google && offered.includes('google') && (
        <google.GoogleSigninButton
          accessible
          role="button"
          aria-label="Sign in with Google"
          size={google.GoogleSigninButton.Size.Wide}
          style={BUTTON_SIZE}
          onPress={() => start('google')}
        />
      )}
      {isPending && <ActivityIndicator aria-label="Signing in" color={palette.primary} />}
      {problem && <Notice tone="error" message={problem} />}
    </View>
  );
}
