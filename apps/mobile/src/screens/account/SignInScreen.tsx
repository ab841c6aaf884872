import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { signInSchema } from '../../validation/signIn';
import { UnidentifiedDrivingBanner } from '../eld/recorder/UnidentifiedDrivingBanner';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SignInFailure } from './SignInFailure';
import { UnsentRecordsBanner } from './UnsentRecordsBanner';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const { session } = useRuntime();
  const signIn = useMutation({ mutationFn: session.signIn });
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <Screen>
      <View style={styles.form}>
        <View style={styles.brand}>
          <Image source={require('../../../assets/logo.png')} aria-hidden style={styles.logo} />
          <AppText role="heading" variant="title" style={styles.name}>
            Mileward
          </AppText>
          <AppText color="textMuted">Your hours and the road ahead.</AppText>
        </View>
        <UnidentifiedDrivingBanner />
        <UnsentRecordsBanner />
        <EmailField
          control={control}
          name="email"
          label="Email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        {signIn.isError && <SignInFailure error={signIn.error} onRetry={submitForm} />}
        <Button label="Sign in" onPress={submitForm} isBusy={signIn.isPending} />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      </View>
      <AppText variant="caption" color="textMuted" isCentered>
        No account? Your fleet sets one up for you.{'\n'}First time here? Tap “Forgot password?”
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 8,
    paddingVertical: 24,
  },
  brand: { gap: 4, marginBottom: 16 },
  logo: { width: 72, height: 72, marginBottom: 12 },
  name: { fontSize: 34, lineHeight: 40 },
});
