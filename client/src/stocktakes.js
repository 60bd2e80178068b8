export async function openStocktakes() {
  return {};
}
