import type { Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';

export function createLocomotive(
  values: Partial<Schemas['Locomotive']> = {}
): Schemas['Locomotive'] {
  return {
    id: 1,
    railroadId: RAILROADS.NS.id,
    number: '1069',
    model: 'SD70ACe',
    builder: 'EMD',
    buildYear: 2012,
    scheme: 'Virginian',
    isHeritage: true,
    ...values,
  };
}

export function createLocomotiveDetail(
  values: Partial<Schemas['LocomotiveDetail']> = {}
): Schemas['LocomotiveDetail'] {
  return {
    railroadId: RAILROADS.NS.id,
    number: '1069',
    entry: createLocomotive(),
    viewerSightingCount: 0,
    ...values,
  };
}

export function createTrainSymbol(): Schemas['TrainSymbol'] {
  return {
    id: 7,
    railroadId: RAILROADS.AMTK.id,
    code: '3',
    name: 'Southwest Chief',
    origin: 'Chicago, IL',
    destination: 'Los Angeles, CA',
    trainType: 'passenger',
    days: 'Daily',
  };
}
