import { AccessibilityInfo } from 'react-native';
import { openNewCase } from '../support';

it.each([
  ['slide_from_bottom', false],
  ['fade', true],
])(
  'opens a form with %s when reduced motion is %s',
  async (expectedAnimation, isMotionReduced) => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(isMotionReduced);
    const { app } = await openNewCase();

    await app.press('Add note');

    await app.findByText('Save note');
    expect(app.UNSAFE_getAllByType('RNSScreen').at(-1)).toHaveProp(
      'stackAnimation',
      expectedAnimation,
    );
  },
);
