import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { QuietText } from "@/components/ui/Text";
import { useProducts } from "@/hooks/useProducts";
import type { ProductId } from "@/services/access";

type Props = { disabled: boolean; onBuy: (productId: ProductId) => void };

export function Plans({ disabled, onBuy }: Props) {
  const { t } = useTranslation(["paywall", "common"]);
  const { products, retry } = useProducts();

  if (products === "loading")
    return <QuietText centered>{t("loading")}</QuietText>;

  if (products === "unreachable") {
    return (
      <>
        <Message text={t("outcome.unreachable")} />
        <Button label={t("common:tryAgain")} onPress={retry} />
      </>
    );
  }

  return products.map(({ id, price }) => (
    <Button
      key={id}
      look="filled"
      label={t(`buy.${id}`, { price })}
      disabled={disabled}
      onPress={() => onBuy(id)}
    />
  ));
}
