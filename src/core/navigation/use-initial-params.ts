import { type UnknownOutputParams, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/**
 * The route's parameters at mount, for a form. A link to the open route
 * replaces its parameters, which would discard or retarget the typed text.
 */
export function useInitialParams<Params extends UnknownOutputParams>(): Params {
  const [params] = useState(useLocalSearchParams<Params>());
  return params;
}
