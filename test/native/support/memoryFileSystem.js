/** The parts of expo-file-system that the app uses, over a Map from path to text. */
export const storedFiles = new Map();
export const writeFile = jest.fn((path, text) => storedFiles.set(path, text));

export const Paths = { document: { uri: 'document' }, cache: { uri: 'cache' } };

export class File {
  constructor(directory, name) {
    this.name = name;
    this.uri = `${directory.uri}/${name}`;
  }

  get exists() {
    return storedFiles.has(this.uri);
  }

  async text() {
    return this.textSync();
  }

  textSync() {
    if (!storedFiles.has(this.uri)) throw new Error(`File "${this.uri}" does not exist`);
    return storedFiles.get(this.uri);
  }

  write(text) {
    writeFile(this.uri, text);
  }

  move(destination) {
    if (destination.exists) throw new Error(`File "${destination.uri}" already exists`);
    storedFiles.set(destination.uri, this.textSync());
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    storedFiles.delete(this.uri);
  }
}

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  create() {}

  list() {
    const prefix = `${this.uri}/`;
    const paths = [...storedFiles.keys()].filter((path) => path.startsWith(prefix));
    return paths.map((path) => new File(this, path.slice(prefix.length)));
  }
}
