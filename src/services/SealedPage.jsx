export default function SealedPage() {
  return null;
}
