const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: '$',
  BRL: 'R$',
  CAD: '$',
  EUR: '€',
  GBP: '£',
  GHS: 'GH₵',
  INR: '₹',
  KES: 'KSh\u00A0',
  MXN: '$',
  NGN: '₦',
  USD: '$',
  UYU: '$',
  ZAR: 'R',
};

export interface MoneyFormatOptions {
  /** Writes "$840" for "840.00". A non-zero fraction is always kept. */
  omitZeroCents?: boolean;
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`;
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Converts a decimal string with at most two fraction digits to an exact count of cents. */
export function parseCents(amount: string): bigint {
  const [whole = '0', fraction = ''] = amount.split('.');
  return BigInt(whole + fraction.padEnd(2, '0').slice(0, 2));
}

/** Converts a count of cents to the API's decimal string. */
export function formatCents(cents: bigint): string {
  const digits = (cents < 0n ? -cents : cents).toString().padStart(3, '0');
  return `${cents < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function formatMoney(
  amount: string,
  currency: string,
  options: MoneyFormatOptions = {},
): string {
  const cents = parseCents(amount);
  const [whole = '0', fraction] = formatCents(cents < 0n ? -cents : cents).split('.');
  const suffix = options.omitZeroCents && fraction === '00' ? '' : `.${fraction}`;
  return `${cents < 0n ? '−' : ''}${getCurrencySymbol(currency)}${groupThousands(whole)}${suffix}`;
}

export function isPositiveAmount(amount: string | null | undefined): amount is string {
  return !!amount && parseCents(amount) > 0n;
}
