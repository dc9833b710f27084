import { Redirect, router, useLocalSearchParams } from "expo-router";
import { DayDetail } from "@/components/log/DayDetail";
import { isDay } from "@/utils/days";

export default function DayScreen() {
  const { date } = useLocalSearchParams<"/day/[date]">();
  if (!isDay(date)) return <Redirect href="/calendar" />;
  return (
    <DayDetail
      day={date}
      onShowDay={(day) => router.setParams({ date: day })}
    />
  );
}
