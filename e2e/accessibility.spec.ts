import {MAIN_STATES} from './states';
import {enterState} from './states/screenState';
import {expect, test} from './support/fixtures';

const MIN_TARGET_SIZE = 44;
/** react-native-web gives every Pressable a `tabindex`, with or without a role. */
const CONTROL_SELECTOR =
  ':is([tabindex], button, a, input, [role="slider"]):not([aria-hidden="true"], [aria-hidden="true"] *, [role="none"], [role="presentation"]):visible';
const ROLE_AND_NAME = /^- '?(button|link|radio|slider|switch|tab|textbox) ".+"/;

test.use({
  viewport: {width: 320, height: 568},
  contextOptions: {reducedMotion: 'reduce'},
});

for (const [name, state] of Object.entries(MAIN_STATES)) {
  test(`every control in ${name} has a role, a name and a 44-point target`, async ({
    app,
    page,
  }) => {
    await enterState(app, state);
    const container =
      (await app.getSheet().count()) > 0 ? app.getSheet() : page;
    const controls = await container.locator(CONTROL_SELECTOR).all();

    const measurements = await Promise.all(
      controls.map(control =>
        Promise.all([control.ariaSnapshot(), control.boundingBox()]),
      ),
    );

    expect(measurements).not.toHaveLength(0);
    for (const [description, box] of measurements) {
      const {width, height} = box!;
      expect.soft(description).toMatch(ROLE_AND_NAME);
      expect
        .soft(Math.round(Math.min(width, height)), description)
        .toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
    }
  });
}
