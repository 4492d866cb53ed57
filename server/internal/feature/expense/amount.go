package expense

import (
	"math"

	"capnora.app/server/internal/platform/problem"
)

// Miles and rates are scaled to integers, so that no amount depends on floating-point rounding.
const (
	mileScale = 100
	rateScale = 10
)

type entryAmount struct {
	cents int
	// mileHundredths and rateCentTenths are nil unless the entry is mileage.
	mileHundredths, rateCentTenths *int
}

// resolveAmount takes an expense's amount as given. For mileage it computes miles × rate, rounded half up.
func resolveAmount(input ExpenseEntryInput) (entryAmount, error) {
	if input.Kind == ExpenseKindExpense {
		if input.AmountCents == nil {
			return entryAmount{}, problem.NewFieldError("amountCents", "Enter the amount.")
		}
		return entryAmount{cents: *input.AmountCents}, nil
	}
	miles, isExact := scaleToInteger(input.Miles, mileScale)
	if !isExact {
		return entryAmount{}, problem.NewFieldError("miles", "Enter the miles, with at most two decimals.")
	}
	rate, isExact := scaleToInteger(input.RatePerMileCents, rateScale)
	if !isExact {
		return entryAmount{}, problem.NewFieldError("ratePerMileCents", "Enter the rate in cents, with at most one decimal.")
	}
	const productScale = mileScale * rateScale
	return entryAmount{cents: (miles*rate + productScale/2) / productScale, mileHundredths: &miles, rateCentTenths: &rate}, nil
}

// scaleToInteger reports isExact as false when value is nil or has more decimals than scale holds.
func scaleToInteger(value *float64, scale float64) (scaled int, isExact bool) {
	if value == nil {
		return 0, false
	}
	rounded := math.Round(*value * scale)
	return int(rounded), rounded/scale == *value
}
