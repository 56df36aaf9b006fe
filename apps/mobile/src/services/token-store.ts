import * as SecureStore from "expo-secure-store"

export interface TokenStore {
  readToken(): Promise<string | null>
  writeToken(token: string): Promise<void>
  removeToken(): Promise<void>
}

const TOKEN_KEY = "corbel.session-token"
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const deviceTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
}
