export default function Section({ title, isOpen = false, children }) {
  return (
    <details open={isOpen}>
      <summary>{title}</summary>
      <div>{children}</div>
    </details>
  );
}
