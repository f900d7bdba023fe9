import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  return (
    <TextField
      label="Search"
      isLabelHidden
      placeholder="Search"
      icon={Search}
      background="surface"
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      clearButtonMode="always"
      returnKeyType="search"
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
