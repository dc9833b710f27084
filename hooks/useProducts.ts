import { useEffect, useState } from "react";
import { useActions } from "@/hooks/useApp";
import type { Product } from "@/platform/billing";

export function useProducts() {
  const { getProducts } = useActions();
  const [products, setProducts] = useState<
    Product[] | "loading" | "unreachable"
  >("loading");

  useEffect(() => {
    if (products === "loading")
      getProducts().then(setProducts, () => setProducts("unreachable"));
  }, [products, getProducts]);

  return { products, retry: () => setProducts("loading") };
}
