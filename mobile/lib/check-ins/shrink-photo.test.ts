import { ImageManipulator } from 'expo-image-manipulator';
import { shrinkPhoto } from './shrink-photo';

jest.mock('expo-image-manipulator', () => ({ SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: {} }));

/** An encoder whose files grow with their pixels, quality and grain. Each is named for its size and format. */
function photoOf(width: number, height: number, grain: number) {
  const held = new Set<object>();
  const hold = <Parts extends object>(parts: Parts) => {
    held.add(parts);
    return { ...parts, release: () => held.delete(parts) };
  };
  const save = jest.fn((scale, { format, compress, base64 }) => ({
    uri: `${Math.round(width * scale)}x${Math.round(height * scale)}.${format}`,
    base64: base64 && Buffer.alloc(width * height * scale ** 2 * compress * grain).toString('base64'),
  }));

  ImageManipulator.manipulate = () => {
    let scale = 1;
    return hold({
      resize: (size) => (scale = size.width ? size.width / width : size.height / height),
      renderAsync: async () => hold({ saveAsync: async (options) => save(scale, options) }),
    });
  };
  return { picture: { uri: 'camera.jpg', width, height }, held, save };
}

test.each([
  ['an upright photo gets a long edge of 1280', 3024, 4032, 0.2, '960x1280.jpeg'],
  ['so does one on its side', 4032, 3024, 0.2, '1280x960.jpeg'],
  ['a small one is not enlarged', 640, 480, 0.2, '640x480.jpeg'],
  ['one just over 200 kB goes down one size', 3024, 4032, 0.24, '768x1024.jpeg'],
  ['one that never fits is sent at the smallest size', 3024, 4032, 3, '480x640.jpeg'],
])('%s', async (_case, width, height, grain, uri) => {
  const { picture, held } = photoOf(width, height, grain);

  expect(await shrinkPhoto(picture)).toBe(uri);
  expect(held.size).toBe(0);
});

test('a photo that cannot be saved fails, and still frees its memory', async () => {
  const { picture, held, save } = photoOf(3024, 4032, 0.2);
  save.mockRejectedValue(new Error('The disk is full'));

  await expect(shrinkPhoto(picture)).rejects.toThrow('The disk is full');
  expect(held.size).toBe(0);
});
