const NONE = 0;

/**
 * A trie in typed arrays over sorted keys. A node stands for the run of keys that start with its
 * letters, so finding a prefix gives all its keys at once.
 */
export class PrefixTree {
  /** @param {string[]} keys in ascending order; repeats are allowed */
  constructor(keys) {
    const shared = keys.map((key, at) => sharedLength(key, keys[at - 1] ?? ''));
    const size = keys.reduce((sum, key, at) => sum + key.length - shared[at], 1);
    this.letter = new Uint8Array(size);
    this.firstChild = new Int32Array(size);
    this.sibling = new Int32Array(size);
    /** A node's keys run from `start` to `end`; those before `wholeEnd` have no more letters. */
    this.start = new Int32Array(size);
    this.wholeEnd = new Int32Array(size);
    this.end = new Int32Array(size);

    const path = [0];
    let made = 0;
    keys.forEach((key, at) => {
      for (let depth = shared[at]; depth < key.length; depth += 1) {
        made += 1;
        this.letter[made] = key.charCodeAt(depth);
        this.start[made] = this.wholeEnd[made] = at;
        this.sibling[made] = this.firstChild[path[depth]];
        this.firstChild[path[depth]] = path[depth + 1] = made;
      }
      for (let depth = 1; depth <= key.length; depth += 1) this.end[path[depth]] = at + 1;
      this.wholeEnd[path[key.length]] = at + 1;
    });
  }

  child(node, letter) {
    let child = this.firstChild[node];
    while (child !== NONE && this.letter[child] !== letter) child = this.sibling[child];
    return child;
  }

  /** The node that `text`, from `from` on, leads to; 0 if there is none. */
  find(text, from = 0, node = 0) {
    for (let at = from; at < text.length; at += 1) {
      node = this.child(node, text.charCodeAt(at));
      if (node === NONE) break;
    }
    return node;
  }

  /**
   * Calls `visit(node, common)` for each node one edit from `text`. The common slips are a letter
   * dropped, doubled or swapped, after the first.
   */
  findWithTypo(text, visit) {
    const tryRest = (node, from, common) => {
      const found = node !== NONE && this.find(text, from, node);
      if (found) visit(found, common);
    };
    let node = 0;
    for (let at = 0; at < text.length; at += 1) {
      const letter = text.charCodeAt(at);
      const next = text.charCodeAt(at + 1);
      for (let child = this.firstChild[node]; child !== NONE; child = this.sibling[child]) {
        if (this.letter[child] === letter) continue;
        tryRest(child, at, at > 0);
        tryRest(child, at + 1, false);
        if (this.letter[child] !== next) continue;
        tryRest(this.child(child, letter), at + 2, at > 0);
        tryRest(child, at + 2, text[at] === text[at - 1]);
      }
      if (at === text.length - 1) tryRest(node, text.length, text[at] === text[at - 1]);
      node = this.child(node, letter);
      if (node === NONE) return;
    }
    for (let child = this.firstChild[node]; child !== NONE; child = this.sibling[child]) {
      visit(child, true);
    }
  }
}

function sharedLength(a, b) {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}
