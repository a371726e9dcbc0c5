import { base64urlnopad } from '@scure/base';
import { describe, expect, it } from 'vitest';
import { issueCredential } from '../issue';
import { judgeCode, replyOf } from '../judge';
import { presentCode } from '../present';
import { keyIdOf } from '../trust';
import type { Sign, Verify } from '../types';
import { deviceSeed, exampleClaims, exampleTrust, issuerSeed, shownAt } from './example';
import vectors from './vectors.json';

interface BackEnd {
  signer(seed: Uint8Array): Sign;
  publicKeyOf(seed: Uint8Array): Uint8Array;
  verify: Verify;
}

/** Holds a signature back end to the vectors, which a separate implementation made. */
export function describeVectors(name: string, { signer, publicKeyOf, verify }: BackEnd): void {
  describe(`the vectors with ${name}`, () => {
    it('issues and presents the example byte for byte', async () => {
      const credential = await issueCredential(
        { ...exampleClaims, devicePublicKey: publicKeyOf(deviceSeed) },
        { keyId: keyIdOf(publicKeyOf(issuerSeed)), sign: signer(issuerSeed) },
      );
      expect(base64urlnopad.encode(credential)).toBe(vectors.example.credential);
      expect(await presentCode(credential, shownAt, signer(deviceSeed))).toBe(vectors.example.code);
    });

    it.each(vectors.cases)('judges $name', async ({ code, at, verdict, reason, holder }) => {
      const judgement = await judgeCode(code, exampleTrust, new Date(at), verify);
      expect(replyOf(judgement, null)).toEqual({
        verdict,
        reason,
        holder: holder && { ...holder, photoUrl: null },
      });
    });
  });
}
