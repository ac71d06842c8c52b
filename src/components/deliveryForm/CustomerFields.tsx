import History from 'lucide-react-native/icons/history';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCustomersQuery } from '../../hooks/useDeliveryForm';
import type { CustomerResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing } from '../../theme';
import { formatPhone } from '../../utils/phone';
import { AppText, ListRow, PhoneField, RowGroup, TextField } from '../shared';
import type { DeliveryFormHandle } from './formValues';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The customer's phone and name. Typing a known phone offers the name, address and pin. */
export function CustomerFields({ form }: { form: DeliveryFormHandle }) {
  // Only what the user types is looked up, never a prefilled or chosen phone.
  const [typedPhone, setTypedPhone] = useState('');
  const customers = useCustomersQuery(useDebouncedValue(typedPhone, 200)).data ?? [];

  const applyCustomer = (customer: CustomerResponse) => {
    const { dropAddress: address, dropLat: lat, dropLng: lng } = customer;
    form.setValue('customerPhone', formatPhone(customer.customerPhone), SET_OPTIONS);
    form.setValue('customerName', customer.customerName, SET_OPTIONS);
    form.setValue('dropOff', { address, lat, lng }, SET_OPTIONS);
    setTypedPhone('');
    Keyboard.dismiss();
  };

  return (
    <>
      <View style={styles.phone}>
        <PhoneField
          control={form.control}
          name="customerPhone"
          label="Customer phone"
          placeholder="Finds repeat customers"
          onChange={event => setTypedPhone(event.nativeEvent.text.trim())}
          onNext={() => form.setFocus('customerName')}
        />
        {typedPhone !== '' && customers.length > 0 && (
          <RowGroup>
            {customers.map(customer => (
              <ListRow
                key={`${customer.customerPhone} ${customer.dropAddress}`}
                icon={History}
                title={customer.customerName}
                subtitle={`${customer.dropAddress}\n${formatPhone(customer.customerPhone)}`}
                trailing={
                  <AppText variant="bodyStrong" color={colors.link}>
                    Use
                  </AppText>
                }
                onPress={() => applyCustomer(customer)}
              />
            ))}
          </RowGroup>
        )}
      </View>
      <TextField
        control={form.control}
        name="customerName"
        label="Customer name"
        placeholder="Who receives it"
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => form.setFocus('codAmount')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  phone: { gap: spacing.sm },
});
