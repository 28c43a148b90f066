<nav class="tabs" aria-label="Fuel card lists">
  {{ ui::tab("/staff/cards", "Requests", current_tab == "requests") }}
  {{ ui::tab("/staff/cards/issued", "Issued cards", current_tab == "issued") }}
  {{ ui::tab("/staff/cards/unmatched", "Unmatched purchases", current_tab == "unmatched") }}
</nav>
