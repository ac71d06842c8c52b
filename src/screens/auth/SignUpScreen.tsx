import { BrandBackdrop } from '../../components/auth/BrandBackdrop';
import { SIGN_UP_TITLE, SignUpForm } from '../../components/auth/SignUpForm';
import { FormFallback } from '../../components/shared';
import { useRegionsQuery } from '../../hooks/useRegions';

export function SignUpScreen() {
  const query = useRegionsQuery();
  return query.data ? (
    <SignUpForm regions={query.data} />
  ) : (
    <FormFallback backdrop={<BrandBackdrop />} title={SIGN_UP_TITLE} query={query} fieldCount={6} />
  );
}
