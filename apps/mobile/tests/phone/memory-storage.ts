export class MemoryStorage {
  values = new Map()
  writtenKeys = []
  /** A test replaces this to make writes and removals of some keys fail. */
  shouldFailWrite = (_key) => false

  getItem = async (key) => this.values.get(key) ?? null
  getAllKeys = async () => [...this.values.keys()]
  multiGet = async (keys) => keys.map((key) => [key, this.values.get(key) ?? null])

  setItem = async (key, value) => {
    if (this.shouldFailWrite(key)) throw new Error(`Disk full while writing key=${key}`)
    this.writtenKeys.push(key)
    this.values.set(key, value)
  }

  removeItem = async (key) => {
    if (this.shouldFailWrite(key)) throw new Error(`Disk full while removing key=${key}`)
    this.values.delete(key)
  }
}
