export async function openSales() {
  return {};
}
