export function DrawnMap(): null {
  return null;
}
