export function campsiteName(t, { name, nearTown }) {
  if (name) return name;
  return nearTown ? t("campsite.unnamedNear", { town: nearTown }) : t("campsite.unnamed");
}
