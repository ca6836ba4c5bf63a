import { render, screen } from '@testing-library/react-native';

import { ChromeFontScale } from '../../theme/font-scale-limit';
import { BareInput } from './input';

test('the font scale of an input in a bar is limited to 130%', async () => {
  await render(
    <ChromeFontScale>
      <BareInput aria-label="Message" />
    </ChromeFontScale>
  );

  expect(screen.getByLabelText('Message')).toHaveProp(
    'maxFontSizeMultiplier',
    1.3
  );
});
