import { beforeAll, describe } from 'vitest';
import { noblePublicKey, nobleSigner, nobleVerify, prepareIssuerKey } from './nobleSignatures';
import { describeVectors } from './testing/describeVectors';
import { exampleTrust } from './testing/example';

const noble = { signer: nobleSigner, publicKeyOf: noblePublicKey, verify: nobleVerify };

describeVectors('noble', noble);

describe("once the issuers' keys are prepared", () => {
  beforeAll(() => exampleTrust.keys.forEach(({ publicKey }) => prepareIssuerKey(publicKey)));
  describeVectors('noble', noble);
});
