import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { passwordSchema } from '../../components/auth/authSchemas';
import { BrandBackdrop } from '../../components/auth/BrandBackdrop';
import { UnverifiedEmailNotice } from '../../components/auth/UnverifiedEmailNotice';
import {
  AppText,
  Button,
  EmailField,
  FormError,
  Logo,
  OfflineBanner,
  PasswordField,
  ScrollScreen,
  Touchable,
} from '../../components/shared';
import { AUTH_MESSAGES, useSignInMutation } from '../../hooks/useAuth';
import { useSubmit } from '../../hooks/useSubmit';
import type { AuthParamList } from '../../navigation/routes.types';
import { useAppNavigation } from '../../navigation/hooks';
import { hasErrorCode } from '../../services/api/apiError';
import { colors, sizes, spacing } from '../../theme';
import { emailSchema } from '../../utils/validation';

interface TextLinkProps {
  label: string;
  prompt?: string;
  onPress: () => void;
}

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

function TextLink({ label, prompt, onPress }: TextLinkProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <AppText isMuted align="center">
        {!!prompt && `${prompt} `}
        <AppText variant="bodyStrong" color={colors.link}>
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

export function SignInScreen() {
  const navigation = useAppNavigation();
  const signIn = useSignInMutation();
  const [unverifiedSignup, setUnverifiedSignup] = useState<AuthParamList['VerifyEmail']>();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = useSubmit(
    form,
    async values => {
      setUnverifiedSignup(undefined);
      try {
        await signIn.mutateAsync(values);
      } catch (error) {
        if (!hasErrorCode(error, 'email_not_verified')) {
          throw error;
        }
        setUnverifiedSignup({ email: values.email, signupId: String(error.problem.signupId) });
      }
    },
    { messages: AUTH_MESSAGES, fields: { invalid_credentials: 'password' } },
  );

  return (
    <ScrollScreen backdrop={<BrandBackdrop />}>
      <OfflineBanner />
      <View style={styles.content}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <View style={styles.heading}>
          <AppText role="heading" variant="display">
            {'Every delivery,\nin one place'}
          </AppText>
          <AppText variant="bodyLarge" isMuted>
            Sign in to your business.
          </AppText>
        </View>
        <EmailField
          control={form.control}
          name="email"
          label="E-mail"
          onNext={() => form.setFocus('password')}
        />
        <View>
          <PasswordField
            control={form.control}
            name="password"
            label="Password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <View style={styles.forgotPassword}>
            <TextLink
              label="Forgot password?"
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
          </View>
          <View style={styles.submit}>
            <FormError control={form.control} />
            {unverifiedSignup && <UnverifiedEmailNotice {...unverifiedSignup} />}
            <Button
              label="Sign in"
              onPress={submitForm}
              isLoading={form.formState.isSubmitting}
              requiresNetwork
            />
          </View>
        </View>
        <View style={styles.links}>
          <TextLink
            prompt="New here?"
            label="Create a business account"
            onPress={() => navigation.navigate('SignUp')}
          />
          <TextLink
            prompt="Got an invitation?"
            label="Join a team"
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.sm },
  submit: { gap: spacing.md },
  logo: { flexGrow: 1, justifyContent: 'center', minHeight: 72, maxHeight: 144 },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  forgotPassword: { alignItems: 'flex-end', marginVertical: spacing.xs },
  links: { flexGrow: 1, justifyContent: 'flex-end' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
