/** Groups the numbers below `count` as pairs of them are joined. */
export function disjointSets(count: number) {
  const parent = new Int32Array(count).map((_, member) => member);

  function groupOf(member: number): number {
    let at = member;
    while (parent[at] !== at) at = parent[at] = parent[parent[at]];
    return at;
  }

  return {
    groupOf,
    join(one: number, other: number): void {
      parent[groupOf(one)] = groupOf(other);
    },
    groups: (): Int32Array => parent.map((_, member) => groupOf(member)),
  };
}
