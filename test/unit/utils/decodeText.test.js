import { Buffer } from 'node:buffer';
import { decodeText } from '../../../app/utils/decodeText';

afterEach(() => jest.restoreAllMocks());

test.each(['Zoë', '\ufeffZoë'])(
  'the native text %j spares the JavaScript decoder',
  (nativeText) => {
    const decode = jest.spyOn(TextDecoder.prototype, 'decode');
    const text = decodeText(Buffer.from('\ufeffZoë'), nativeText);
    expect([text, decode.mock.calls.length]).toEqual(['Zoë', 0]);
  },
);

test.each(['Zoë', 'Zo\ufffd'])(
  'the native text %j does not hide another encoding',
  (nativeText) => {
    expect(() => decodeText(Buffer.from('Zoë', 'latin1'), nativeText)).toThrow(/Windows-1252/);
  },
);
