CREATE TABLE stores (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  folded_name text NOT NULL,
  reg_number text NOT NULL,
  logo_id uuid REFERENCES uploads,
  about text NOT NULL,
  pickup jsonb NOT NULL,
  province_code text NOT NULL GENERATED ALWAYS AS (pickup ->> 'provinceCode') STORED,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'suspended')),
  status_reason text,
  verified_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON stores (status, id);
CREATE INDEX ON stores (reg_number);

CREATE TABLE categories (
  id text PRIMARY KEY,
  position integer GENERATED ALWAYS AS IDENTITY,
  icon text NOT NULL,
  vi text NOT NULL,
  en text NOT NULL,
  popularity bigint NOT NULL DEFAULT 0
);
INSERT INTO categories (id, icon, vi, en) VALUES
  ('home', 'sofa-outline', 'Nhà cửa, đời sống', 'Home and living'),
  ('food', 'food-apple-outline', 'Thực phẩm, đồ uống', 'Food and drink'),
  ('clothing', 'tshirt-crew-outline', 'Quần áo', 'Clothing'),
  ('shoes', 'shoe-sneaker', 'Giày dép', 'Shoes'),
  ('appliances', 'fridge-outline', 'Điện gia dụng', 'Appliances'),
  ('crafts', 'kettle-outline', 'Gốm sứ, thủ công', 'Ceramics and crafts'),
  ('beauty', 'lipstick', 'Làm đẹp', 'Beauty'),
  ('bags', 'bag-personal-outline', 'Túi, ví, balo', 'Bags and wallets'),
  ('baby', 'baby-carriage', 'Mẹ và bé', 'Mother and baby'),
  ('toys', 'teddy-bear', 'Đồ chơi', 'Toys'),
  ('health', 'heart-pulse', 'Sức khỏe', 'Health'),
  ('accessories', 'watch', 'Đồng hồ, trang sức', 'Watches and jewellery'),
  ('electronics', 'headphones', 'Điện tử', 'Electronics'),
  ('phones', 'cellphone', 'Điện thoại, phụ kiện', 'Phones and accessories'),
  ('computers', 'laptop', 'Máy tính', 'Computers'),
  ('sports', 'badminton', 'Thể thao, du lịch', 'Sports and travel'),
  ('vehicles', 'motorbike', 'Xe, phụ tùng', 'Vehicles and parts'),
  ('tools', 'hammer-wrench', 'Dụng cụ', 'Tools'),
  ('cleaning', 'spray-bottle', 'Giặt giũ, vệ sinh', 'Laundry and cleaning'),
  ('stationery', 'book-open-variant', 'Sách, văn phòng phẩm', 'Books and stationery'),
  ('pets', 'paw-outline', 'Thú cưng', 'Pets'),
  ('other', 'shape-outline', 'Hàng khác', 'Other goods');

CREATE TABLE products (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores,
  title text NOT NULL,
  description text NOT NULL,
  category text NOT NULL REFERENCES categories,
  image_ids uuid[] NOT NULL,
  return_days integer NOT NULL CHECK (return_days BETWEEN 7 AND 14),
  status text NOT NULL CHECK (status IN ('draft', 'active', 'archived')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON products (store_id, id) INCLUDE (status) WHERE status <> 'archived';

CREATE TABLE variants (
  id uuid PRIMARY KEY,
  product_id uuid NOT NULL REFERENCES products,
  position integer NOT NULL,
  label text NOT NULL,
  price bigint NOT NULL CHECK (price > 0),
  member_price bigint CHECK (member_price > 0 AND member_price < price),
  weight_grams integer NOT NULL CHECK (weight_grams > 0),
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON variants (product_id);

-- Apart from variants, so that a sale locks a narrow row that nothing refers to.
CREATE TABLE stock_levels (
  variant_id uuid PRIMARY KEY REFERENCES variants,
  available integer NOT NULL CHECK (available >= 0),
  sold bigint NOT NULL DEFAULT 0 CHECK (sold >= 0)
) WITH (fillfactor = 80);
