import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@/__tests__/render-app';
import { fault, fixed, standIn } from '@/services/backend/__tests__/stand-in';
import { phone } from '@/services/device/__tests__/phone';
import { changeDraft, clearDraft } from '@/stores/plan-draft';
import { savePlace, storedSaved } from '@/stores/saved';

const MUSEUM = { name: 'Town Museum', lat: 42.50108, lon: 25.01464 };

const press = async (label: string | RegExp) =>
  fireEventAsync.press(await screen.findByLabelText(label));
const type = async (text: string) =>
  fireEvent.changeText(await screen.findByLabelText('Stop, address or place'), text);
const plans = () => standIn.requests.filter(({ path }) => path === '/plan').map(({ body }) => body);

async function searchForMuseum() {
  changeDraft({ to: MUSEUM });
  await renderApp();
  await screen.findByLabelText('Now');
  await press('Search');
}

beforeEach(async () => {
  phone.reset();
  standIn.reset();
  clearDraft();
  await storedSaved.update(() => ({ places: [], savedItems: [] }));
});

it('plans from the current location to Home’s entrance in two presses, and labels three options', async () => {
  await savePlace('home', 'Home', { ...MUSEUM, entrance: { lat: 42.501, lon: 25.014 } });
  await renderApp();
  await press('Home');
  await press('Search');

  expect(
    await screen.findByLabelText(/^Fastest, 18 minutes\. Tram 5\. .*from Market, scheduled$/),
  ).toBeTruthy();
  expect(screen.getByLabelText(/^Fewer transfers, .*Same as Fastest/)).toBeTruthy();
  expect(screen.getByLabelText(/^Less walking, /)).toBeTruthy();
  expect(plans()).toMatchObject([
    { from: phone.position, to: { lat: 42.501, lon: 25.014, name: 'Home' } },
  ]);
});

it('leads from an unset chip to setting it', async () => {
  await renderApp();
  await press('Set Work');
  await type('museum');
  await press(/^Town Museum/);
  await press('Work');
  expect(screen.getByLabelText('To, Work, Town Museum')).toBeTruthy();
});

it('tells stops of one name apart, in the results and in the field, and swaps the ends', async () => {
  await renderApp();
  await press(/^To, /);
  await type('market');
  expect(
    await screen.findByLabelText('Market, Stop, to Station, Tram 5, Trolleybus 74'),
  ).toBeTruthy();
  await press('Market, Stop, to Park, Tram 5');
  await press('Swap From and To');
  expect(screen.getByLabelText('From, Market, to Park')).toBeTruthy();
  expect(screen.getByLabelText('To, Current location')).toBeTruthy();
});

it('answers a spoken search aloud, and says when nothing was heard', async () => {
  await renderApp();
  await press('Say a destination');
  await waitFor(() => expect(phone.spoken).toEqual(['Nothing was heard. Try again, or type.']));
  phone.heard = 'museum';
  await press('Search by voice');
  await waitFor(() => expect(phone.spoken).toContain('1 result for museum'));
});

it('does not let a link turn the microphone on', async () => {
  phone.heard = 'museum';
  await renderApp('find/nonsense?byVoice=true');
  expect(await screen.findByText('Type or say a name')).toBeTruthy();
  expect(screen.queryByText('Listening…')).toBeNull();
});

it('warns when precise location is off', async () => {
  phone.location.isPrecise = false;
  await renderApp();
  expect(await screen.findByText('Precise location is off')).toBeTruthy();
});

it('empties From when location is denied, and asks for a start instead of planning', async () => {
  phone.location.status = 'denied';
  await searchForMuseum();
  expect(await screen.findByRole('heading', { name: 'Where from?' })).toBeTruthy();
  expect(screen.queryByLabelText('Current location')).toBeNull();
  await press('Back');
  expect(screen.getByLabelText('From, Choose a start')).toBeTruthy();
  expect(plans()).toEqual([]);
});

it('takes someone far from the city to a trip they can practise', async () => {
  phone.position = { lat: 48.85, lon: 2.35 };
  await renderApp();
  await screen.findByText('You are outside Stand-in Town');
  await press(/^Try an example trip/);
  await press('Details, Fastest');
  expect(await screen.findByLabelText('Practise this trip')).toBeTruthy();
  expect(JSON.stringify(standIn.requests)).not.toContain('48.85');
});

it('asks for the time on the city’s clocks', async () => {
  changeDraft({ when: { kind: 'arriveBy', date: '2027-07-01', time: '09:30' } });
  await searchForMuseum();
  await screen.findByLabelText(/^Fastest/);
  expect(plans()).toMatchObject([{ time: '2027-07-01T06:30:00.000Z', arriveBy: true }]);
});

it('says No connection, and plans on Retry', async () => {
  standIn.override('/plan', fault(503, 'overloaded'));
  await searchForMuseum();
  await waitFor(() => expect(phone.spoken).toEqual(['No connection']));
  standIn.reset();
  await press('Retry');
  expect(await screen.findByLabelText(/^Fastest/)).toBeTruthy();
});

it('words a refusal plainly and offers the way back', async () => {
  standIn.override('/plan', fault(422, 'noStepFreeRoute'));
  await searchForMuseum();
  await screen.findByText(/^No route without steps/);
  await press('Change the trip');
  expect(await screen.findByLabelText('To, Town Museum')).toBeTruthy();
});

it('searches again from where the rider is now', async () => {
  await searchForMuseum();
  await screen.findByLabelText(/^Fastest/);
  phone.position = { lat: 42.505, lon: 25 };
  await press('Search again');
  await waitFor(() => expect(plans()).toMatchObject([{}, { from: phone.position }]));
});

it('warns of a missing pavement on the card, and of a request stop in the timeline', async () => {
  const itinerary = structuredClone(fixed.itinerary);
  Object.assign(itinerary, { hasNoPavement: true });
  Object.assign(itinerary.legs[0]?.steps[0] ?? {}, { kind: 'noPavement', lengthM: 80 });
  Object.assign(itinerary.legs[1]?.calls?.at(-1) ?? {}, { isRequestStop: true });
  standIn.override('/plan', {
    status: 200,
    body: ['fastest', 'fewerTransfers', 'lessWalking'].map((option) => ({ ...itinerary, option })),
  });
  await searchForMuseum();
  await screen.findByLabelText(/^Fastest, 18 minutes\. 80 metres with no pavement/);
  await press('Details, Fastest');

  expect(await screen.findByLabelText('Station, Get off 08:16, scheduled')).toBeTruthy();
  expect(screen.getByText('Request stop: press the stop button')).toBeTruthy();
  await press('Stops on the way');
  expect(screen.getByText('08:14 Library')).toBeTruthy();
});

it('warns of an hour or more at a change, aloud too', async () => {
  const [walk, ride] = fixed.itinerary.legs;
  const changingAt = (option: string, departAt: string) => ({
    ...fixed.itinerary,
    option,
    legs: [walk, ride, { ...ride, fromName: 'Station', departAt }],
  });
  // The first ride arrives at 06:16.
  const body = [
    changingAt('fastest', '2027-01-06T09:51:00.000Z'),
    changingAt('lessWalking', '2027-01-06T07:15:00.000Z'),
  ];
  standIn.override('/plan', { status: 200, body });
  await searchForMuseum();
  await screen.findByLabelText(/^Fastest.*Long wait at Station: 3 hours.* 35 minutes/);
  expect(screen.getAllByText(/^Long wait/)).toHaveLength(1);
});

it('draws every leg in Details, the later ones after the first frame', async () => {
  await searchForMuseum();
  await press('Details, Fastest');
  expect(await screen.findByLabelText(/, Arrive \d\d:\d\d$/)).toBeTruthy();
});
