import { type Account, ANA, DANIEL, LUCA, MAYA, NINA, type Person, TOM } from './account';
import { advanceOrder, createListing, createOrder } from './market';
import { createPhotoFile } from './sample-files';

/** Creates listings of four sellers, and an order of Ana in each status. */
export async function createSampleMarket(createAccount: (person: Person) => Promise<Account>) {
  const [ana, tom, luca, daniel, maya, nina] = await Promise.all(
    [ANA, TOM, LUCA, DANIEL, MAYA, NINA].map(createAccount),
  );
  const photos = ['rebeccapurple', 'teal', 'orange'].map(createPhotoFile);
  const uploads = await Promise.all(photos.map(({ name, buffer }) => luca.upload(name, buffer, 'photo')));

  await createListing(ana, { title: 'Winter blend, 250 g', priceMinor: 790, active: false });
  const training = await createListing(ana, {
    title: 'Barista training',
    priceMinor: 24000,
    unit: 'day',
    category: 'services',
  });
  await createListing(nina, { title: 'Canvas aprons', priceMinor: 2400, unit: '', category: 'clothing' });
  await createListing(tom, {
    title: 'Thermal label printer',
    priceMinor: 18900,
    currency: 'EUR',
    unit: 'item',
    category: 'technology',
  });
  await createListing(luca, {
    title: 'Brand identity package',
    description:
      'Logo, colours and type for a small business, with two rounds of changes. Delivered in three weeks as print and web files.',
    priceMinor: 150000,
    unit: 'project',
    category: 'services',
    imageKeys: uploads.map((upload) => upload.id),
  });
  const boxes = await createListing(tom, {
    title: 'Kraft shipping boxes',
    priceMinor: 4200,
    unit: 'pack',
    category: 'packaging',
  });
  const espresso = await createListing(ana);

  const receivedOrder = await createOrder(nina, training, { quantity: 1 });
  await advanceOrder(ana, receivedOrder, 'accept', 'fulfill');
  await advanceOrder(nina, receivedOrder, 'receive');
  const cancelledOrder = await createOrder(tom, espresso, { quantity: 3 });
  await tom.request('POST', `/orders/${cancelledOrder.id}/cancel`, { reason: 'I picked the wrong roast, sorry.' });
  const acceptedOrder = await createOrder(daniel, espresso, {
    quantity: 40,
    note: 'Whole beans, please. Back door after 7.',
  });
  await advanceOrder(ana, acceptedOrder, 'accept');
  const pendingOrder = await createOrder(maya, espresso, { quantity: 120 });
  const fulfilledOrder = await createOrder(ana, boxes, { quantity: 6 });
  await advanceOrder(tom, fulfilledOrder, 'accept', 'fulfill');

  const ordersByStatus = {
    pending: pendingOrder,
    accepted: acceptedOrder,
    fulfilled: fulfilledOrder,
    received: receivedOrder,
    cancelled: cancelledOrder,
  };
  return { ana, ordersByStatus };
}
