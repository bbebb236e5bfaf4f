export async function createPage() {
  return <div />;
}
