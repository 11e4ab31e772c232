from carrel.schemas import ApiModel, CleanText


class PurchaseRequest(ApiModel):
    receipt: CleanText
