from dropline.order_imports.models import StorePlatform
from dropline.order_imports.stores import shopify, woocommerce

ADAPTERS = {
    StorePlatform.SHOPIFY: shopify.ADAPTER,
    StorePlatform.WOOCOMMERCE: woocommerce.ADAPTER,
}
