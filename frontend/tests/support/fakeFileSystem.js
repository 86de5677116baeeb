// expo-file-system in memory.

/** Each file's bytes by its uri. */
export const disk = new Map();

class Entry {
    constructor(...parts) {
        this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
}

export class Directory extends Entry {
    get contents() {
        return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
        return this.contents.length > 0;
    }
    list() {
        return this.contents.map((uri) => new File(uri));
    }
    create() {}
    delete() {
        this.contents.forEach((uri) => disk.delete(uri));
    }
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r' };

class FileHandle {
    offset = 0;

    constructor(uri, mode) {
        Object.assign(this, { uri, mode });
    }
    get size() {
        return disk.get(this.uri).length;
    }
    readBytes(count) {
        const bytes = new Uint8Array(disk.get(this.uri).subarray(this.offset, this.offset + count));
        this.offset += bytes.length;
        return bytes;
    }
    writeBytes(bytes) {
        if (this.mode === FileMode.ReadOnly) throw new Error('Cannot write');
        const old = disk.get(this.uri);
        const end = this.offset + bytes.length;
        disk.set(this.uri, Buffer.concat([old.subarray(0, this.offset), bytes, old.subarray(end)]));
        this.offset = end;
    }
    close() {}
}

export class File extends Entry {
    static downloadFileAsync = jest.fn();

    get exists() {
        return disk.has(this.uri);
    }
    get name() {
        return this.uri.split('/').pop();
    }
    get size() {
        return disk.get(this.uri)?.length ?? 0;
    }
    create() {
        if (this.exists) throw new Error('Unable to create');
        disk.set(this.uri, Buffer.alloc(0));
    }
    write(text) {
        disk.set(this.uri, Buffer.from(text));
    }
    open(mode = FileMode.ReadWrite) {
        if (!this.exists) throw new Error('Unable to open');
        return new FileHandle(this.uri, mode);
    }
    // Later than the call, as on a phone, so that a missing `await` shows.
    async copy(target) {
        await null;
        if (!this.exists || target.exists) throw new Error('Unable to copy');
        disk.set(target.uri, disk.get(this.uri));
    }
    async move(target) {
        await this.copy(target);
        this.delete();
        this.uri = target.uri;
    }
    delete() {
        if (!disk.delete(this.uri)) throw new Error('Unable to delete');
    }
}

export const listKept = () => new Directory(Paths.document).contents;

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

/** Puts a file of `size` bytes that starts with `header` in the cache, and gives its local file. */
export const putFile = (name, { header = '\xff\xd8\xff', size = 1000 } = {}) => {
    const bytes = Buffer.alloc(size);
    bytes.write(header, 'latin1');
    const uri = `${Paths.cache}/${name}`;
    disk.set(uri, bytes);
    return { uri, name, mimeType: 'image/jpeg', size };
};
