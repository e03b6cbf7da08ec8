import CategoryManager from '@/components/categories/category-manager';

export default function CategoriesScreen() {
  return <CategoryManager />;
}
