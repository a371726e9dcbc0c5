import { noblePublicKey, nobleSigner, nobleVerify } from './nobleSignatures';
import { describeVectors } from './testing/describeVectors';

describeVectors('noble', { signer: nobleSigner, publicKeyOf: noblePublicKey, verify: nobleVerify });
