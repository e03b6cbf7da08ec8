// TODO: not built yet.
export default function CategoryManager() {
  return null;
}
