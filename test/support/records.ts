import { toLunar } from '@/domain/lunar/lunar-date';

export function updateItem({ library }, { kind, id }, changes) {
  return library.write(async (tx) => tx.save(kind, { ...(await tx.get(kind, id)), ...changes }));
}

export function addLunarFields(day) {
  if (!day.isLunar) return day;
  const lunarDate = toLunar(day.date);
  return {
    ...day,
    lunarMonth: lunarDate.month,
    lunarDay: lunarDate.day,
    lunarLeap: lunarDate.leap,
  };
}
