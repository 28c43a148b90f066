// The sample papers of the stand-in scanner and pickers, which the dev server draws.
import { apiUrl } from '../../settings';

export const SAMPLE_LABELS = {
  'bill-of-lading': 'Bill of lading',
  'rate-confirmation': 'Rate confirmation',
  'lumper-receipt': 'Lumper receipt',
};

const drawInteger = (min, max) => min + Math.floor(Math.random() * (max - min + 1));
const createShipment = () => ({
  loadRef: `LH-${drawInteger(60_000, 99_999)}`,
  amountCents: drawInteger(60, 130) * 2500,
});

let shipment = createShipment();
const usedNames = new Set();

/** Samples belong to one load until one of them is taken again, which starts the next load. */
function getShipment(name) {
  if (usedNames.has(name)) {
    shipment = createShipment();
    usedNames.clear();
  }
  usedNames.add(name);
  return shipment;
}

/** A plain signed page, for when the dev server cannot be reached. */
function drawFallbackPage(name, { loadRef }) {
  const canvas = new OffscreenCanvas(1275, 1650);
  const context = canvas.getContext('2d');
  context.fillStyle = '#fdfdfa';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#171c30';
  context.font = '56px Inter_600SemiBold';
  context.fillText(SAMPLE_LABELS[name].toUpperCase(), 100, 170);
  context.font = '30px Inter_400Regular';
  const lines = [
    `Load: ${loadRef}`,
    'Shipper: Brindlemere Foods, Omaha, NE',
    'Consignee: Memphis, TN',
    '22 pallets, 41,200 lb',
    'Received in good order by',
  ];
  lines.forEach((line, index) => {
    context.strokeRect(100, 260 + index * 220, 1075, 220);
    context.fillText(line, 130, 320 + index * 220);
  });
  context.font = 'italic 72px cursive';
  context.fillText('J. Okafor', 620, 1300);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** Resolves with `{ uri, name }`. `extension` is `jpg` or `pdf`. */
export async function createSample(name, extension) {
  const sampleShipment = { ...getShipment(name), ...(name === 'lumper-receipt' && { lumperCents: 18_500 }) };
  const blob = await fetch(`${apiUrl}/dev/samples/${name}.${extension}?${new URLSearchParams(sampleShipment)}`).then(
    (response) => response.blob(),
    (error) => (extension === 'jpg' ? drawFallbackPage(name, sampleShipment) : Promise.reject(error)),
  );
  return { uri: URL.createObjectURL(blob), name: `${SAMPLE_LABELS[name]} ${sampleShipment.loadRef}.${extension}` };
}
