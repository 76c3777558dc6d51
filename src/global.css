@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source '../node_modules/heroui-native/lib';

/* Every text colour has a contrast of at least 4.5:1 on the surfaces that it is used on. */
@layer theme {
  :root {
    @variant light {
      --accent: #c2410c;
      --accent-foreground: #ffffff;
      --muted: #62626b;
      --danger: #c81e1e;
      --danger-foreground: #ffffff;
      --success: #15783a;
      --success-foreground: #ffffff;
      --warning: #96590a;
      --warning-foreground: #ffffff;
      --separator: #dedee2;
      --backdrop: #00000066;
      --color-accent-hover: #ad3a0b;
      --color-accent-soft-foreground: #9d3a17;
      --color-default-hover: #dfdfe1;
      --color-danger-hover: #b21b1b;
      --color-danger-soft: #c81e1e26;
      --color-danger-soft-hover: #c81e1e33;
      --color-danger-soft-foreground: #a22521;
    }

    @variant dark {
      --accent: #fb923c;
      --accent-foreground: #1c0d02;
      --muted: #a1a1aa;
      --danger: #f87171;
      --danger-foreground: #1f0505;
      --success: #4ade80;
      --success-foreground: #04180b;
      --warning: #fbbf24;
      --warning-foreground: #1c1302;
      --separator: #333338;
      --backdrop: #00000099;
      --color-accent-hover: #e28335;
      --color-accent-soft-foreground: #fea96d;
      --color-default-hover: #323236;
      --color-danger-hover: #df6565;
      --color-danger-soft: #f8717126;
      --color-danger-soft-hover: #f8717133;
      --color-danger-soft-foreground: #fd8f8c;
    }
  }
}
