import { format, parse } from 'date-fns';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { Field } from '@/core/components/form/field';
import { Toggle } from '@/core/components/form/toggle';
import { Column, Row } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useServices } from '@/core/services/services-context';
import { SPACING } from '@/core/theme/tokens';
import type { CurrentUser } from '@/features/auth/data/use-current-user';

import { strings } from '../../../strings';
import { useAlertSettings } from '../../hooks/use-alert-settings';

const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };
const TIME_FORMAT = 'HH:mm';
/** A day without a daylight saving change, so that every time exists on it. */
const REFERENCE_DAY = new Date(2000, 0, 1);

export function AlertQuietHours({
  user,
}: {
  readonly user: CurrentUser;
}): ReactNode {
  const { DateTimePicker } = useServices();
  const { settings, saveSettings } = useAlertSettings(user);
  const isOnline = useIsOnline();
  const { quietStart, quietEnd } = settings;
  const hours = quietStart && quietEnd ? { quietStart, quietEnd } : null;

  return (
    <Column>
      <ListRow
        icon={Moon}
        tone="pink"
        title={strings.settings.quietHours}
        subtitle={strings.settings.quietDetail}
        trailing={
          <Toggle
            accessibilityLabel={strings.settings.quietHours}
            value={hours !== null}
            isDisabled={!isOnline}
            onChange={(isOn) =>
              saveSettings(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)
            }
          />
        }
      />
      {hours && (
        <Row gap="md" isWrapping style={{ paddingBottom: SPACING.lg }}>
          {(['quietStart', 'quietEnd'] as const).map((name) => (
            <Column key={name} style={{ flexGrow: 1 }}>
              <Field label={strings.settings[name]}>
                <DateTimePicker
                  mode="time"
                  accessibilityLabel={strings.settings[`${name}Label`]}
                  value={parse(hours[name], TIME_FORMAT, REFERENCE_DAY)}
                  isDisabled={!isOnline}
                  onChange={(time) =>
                    saveSettings({
                      ...hours,
                      [name]: format(time, TIME_FORMAT),
                    })
                  }
                />
              </Field>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}
