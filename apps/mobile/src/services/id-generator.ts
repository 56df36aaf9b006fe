import { getRandomBytes, randomUUID } from "expo-crypto"
import { customRandom, urlAlphabet } from "nanoid"

export interface IdGenerator {
  generateRecordId(): string
  generateOperationId(): string
}

export const deviceIdGenerator: IdGenerator = {
  generateRecordId: () => randomUUID(),
  // Hermes has no global `crypto`, which nanoid's default generator needs.
  generateOperationId: customRandom(urlAlphabet, 21, getRandomBytes),
}
