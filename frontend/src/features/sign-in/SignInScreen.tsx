import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { getServices, type IdentityProvider } from '@/platform/services';
import { useAction } from '@/platform/use-action';
import { space } from '@/theme';
import { EmailForm } from './EmailForm';
import { signInWithProvider } from './provider-sign-in';

const MODES = [
  { value: false, label: 'I have an account' },
  { value: true, label: "I'm new" },
];

const PROVIDER_BUTTONS = {
  'google.com': { label: 'Continue with Google', icon: 'logo-google' },
  'apple.com': { label: 'Continue with Apple', icon: 'logo-apple' },
} as const;

function ProviderButton({ provider }: { provider: IdentityProvider }) {
  const signIn = useAction(() => signInWithProvider(provider));
  return (
    <>
      <Button
        variant="neutral"
        {...PROVIDER_BUTTONS[provider.id]}
        isPending={signIn.isPending}
        onPress={signIn.run}
      />
      <ErrorText message={signIn.errorMessage} />
    </>
  );
}

export function SignInScreen() {
  const [isNewAccount, setIsNewAccount] = useState(false);
  return (
    <Screen title={router.canGoBack() ? 'Sign in' : undefined}>
      <View style={styles.brand}>
        <View style={styles.wordmark}>
          <Image
            source={require('../../../assets/logo.png')}
            accessibilityLabel="A hunting horn"
            style={styles.logo}
          />
          <Text role="heading" variant="largeFigure">
            Packhorn
          </Text>
        </View>
        <Text color="textMuted" isCentered>
          Find a hash anywhere. Never lose the pack.
        </Text>
        <Button
          variant="link"
          icon="earth"
          label="Browse kennels first"
          onPress={() => router.push('/directory')}
        />
      </View>
      <Segments options={MODES} value={isNewAccount} onChange={setIsNewAccount} />
      <EmailForm isNewAccount={isNewAccount} />
      {getServices().settings.identityProviders.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  wordmark: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
  logo: { width: 64, height: 64 },
});
