import { screen } from '@testing-library/react-native';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { press } from '@tests/support/interactions';
import { openPickMode, tapFace } from '@tests/support/mapInteractions';
import { renderApp } from '@tests/support/renderApp';
import { buildPastSession } from '@tests/support/sitePointFixtures';

const WARNING = 'Muscle relaxant 3 days ago, inside the 14-day interval. You can still save.';

const earlierSession = buildPastSession(3, [{ view: 'face', x: 0.6, y: 0.25 }], {
  treatmentTypeId: BUILTIN_TYPES.muscleRelaxant.id,
  area: 'face',
});

describe.each([
  { axis: 'x', x: 0.62, y: 0.25 },
  { axis: 'y', x: 0.6, y: 0.27 },
])('a point 0.02 along $axis from a face point logged 3 days ago', ({ x, y }) => {
  async function dropPoint() {
    const app = await renderApp({ records: { sessions: [earlierSession] } });
    await openPickMode('Muscle relaxant');
    await tapFace(x, y);
    return app;
  }

  test('shows the warning', async () => {
    await dropPoint();

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('is still saved', async () => {
    const app = await dropPoint();
    await press('Done');
    await press('Save session');

    const { sessions } = await app.readStoredTables();
    expect(sessions.records[1]?.points).toMatchObject([{ view: 'face', x, y }]);
  });
});
