/** As much of expo-file-system as the app uses, on a map from a path to its bytes. */
export function fileSystemOn(files: () => Map<string, Uint8Array>) {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
  }

  class File extends Entry {
    get exists() {
      return files().has(this.uri);
    }
    create = () => this.write(new Uint8Array());
    write = (bytes: Uint8Array) => void files().set(this.uri, Uint8Array.from(bytes));
    bytes = async () => files().get(this.uri)!.slice();
    delete = () => void files().delete(this.uri);
  }

  class Directory extends Entry {
    get exists() {
      return this.list().length > 0;
    }
    create = () => undefined;
    list = () =>
      [...files().keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new File(uri));
    delete = () => this.list().forEach((file) => file.delete());
  }

  return { File, Directory, Paths: { document: 'file://document', cache: 'file://cache' } };
}
