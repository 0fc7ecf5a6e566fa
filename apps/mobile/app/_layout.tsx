export { ErrorScreen as ErrorBoundary } from "@/navigation/ErrorScreen";
export { RootLayout as default } from "@/navigation/RootLayout";
