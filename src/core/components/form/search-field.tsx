import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { LIMITS } from '../../api/generated/limits';
import { strings } from '../../i18n/strings';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../icon-button';
import { Column } from '../layout';
import { Input } from './input';

/** The longest `q` that the roster, people and town searches all accept. */
const MAX_SEARCH_LENGTH = Math.min(
  LIMITS.roster.maxQueryLength,
  LIMITS.profiles.maxSearchLength,
  LIMITS.geography.maxTownQueryLength
);

interface SearchFieldProps {
  /** Also the accessibility label. */
  readonly placeholder: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <Input
      {...props}
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          // The button's touch area replaces the frame's padding.
          <Column style={{ marginRight: -SPACING.md }}>
            <IconButton
              icon={X}
              color="textSecondary"
              background="transparent"
              accessibilityLabel={strings.clearSearch}
              onPress={() => props.onChangeText('')}
            />
          </Column>
        )
      }
    />
  );
}
