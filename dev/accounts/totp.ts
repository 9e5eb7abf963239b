import {createHash, randomInt} from 'node:crypto';
import {Secret, TOTP} from 'otpauth';

/** The emulator stores only phone factors, so a made-up number stands for each TOTP secret. */
export const newFactorNumber = (): string => `+1555${randomInt(1_000_000, 9_999_999)}`;

export const totpFor = (factorNumber: string): TOTP =>
  new TOTP({secret: Secret.fromHex(createHash('sha1').update(factorNumber).digest('hex'))});
