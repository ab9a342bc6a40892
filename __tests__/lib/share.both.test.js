import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareImage } from '@/lib/share/send';
import { device } from '../support/device';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([2, 2.75, 3])(
  'Share: at density %s the images are exactly 1080×1920 and 1080×1080, each at a new address, and only one is kept',
  async (density) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    const ios = Platform.OS === 'ios';
    // As view-shot's source has it: iOS multiplies the size by the density, and returns a bare path.
    captureRef.mockImplementation(async (_, { width, height }) => {
      const path = `/tmp/shot-${height}.png`;
      device.files.set(
        `file://${path}`,
        [width, height].map((side) => Math.ceil(side * (ios ? density : 1))).join('×'),
      );
      return ios ? path : `file://${path}`;
    });
    const addresses = new Set();
    for (const [shape, size] of [
      ['story', '1080×1920'],
      ['square', '1080×1080'],
    ]) {
      await shareImage({}, shape);
      const [address] = shareAsync.mock.lastCall;
      addresses.add(address);
      expect(address).toMatch(/^file:\/\/\/cache\/.*\.png$/);
      expect([...device.files]).toEqual([[address, size]]);
      expect(shareAsync).toHaveBeenLastCalledWith(address, {
        mimeType: 'image/png',
        UTI: 'public.png',
      });
    }
    expect(addresses.size).toBe(2);
  },
);
