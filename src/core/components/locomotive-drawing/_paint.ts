export const PAINT = {
  shade: '#000000',
  window: '#D9EEF7',
  stripe: '#FFFFFF',
  headlight: '#FFF3B8',
  handrail: '#F2C94C',
  rail: '#8B9691',
  frame: { light: '#2B3230', dark: '#4A5450' },
  /** Under the translucent `shade`, which alone is invisible on a dark background. */
  roof: { light: 'none', dark: '#7B8782' },
  boiler: { light: '#414A47', dark: '#626E69' },
};

export interface OutlineProps {
  readonly color: string;
  readonly handrailColor: string;
  readonly scheme: keyof typeof PAINT.frame;
}
